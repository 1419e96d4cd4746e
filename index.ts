import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { PhoneDatePicker } from './components/ui/PhoneDatePicker';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

const services = createPhoneServices();
const nativeComponents = { SheetTextInput: BottomSheetTextInput, DatePicker: PhoneDatePicker };

registerRootComponent(() => createElement(App, { services, nativeComponents }));
