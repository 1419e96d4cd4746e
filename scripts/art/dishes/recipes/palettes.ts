// Colours that more than one cuisine uses, in the order that the layer functions document.
export const WHITE_RICE = ['#eee6d4', '#fffef9', '#faf6ea'];
export const RICE_PORRIDGE = ['#f8f3e4', '#e9dfc6', '#fffef9'];
export const EGG_NOODLES = ['#f8d570', '#f2c656', '#fbe08c'];
export const SESAME = ['#fbeec8'];
export const BLACK_PEPPER = ['#33231a'];
export const HERBS = ['#2f7d2c', '#4c9a34'];
