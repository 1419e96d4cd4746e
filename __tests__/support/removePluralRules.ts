// Hermes has no Intl.PluralRules, so the tests must depend on the app's polyfill as a phone does.
Reflect.deleteProperty(Intl, 'PluralRules');
