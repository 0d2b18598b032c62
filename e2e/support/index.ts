export { expect } from '@playwright/test';
export type { Device, DeviceOptions, Position } from './browser-device';
export { test } from './fixtures';
export { expectAccessible, screenshot } from './inspect';
export { button, input, shown, typeMoment } from './locators';
export { metresFromSite } from './places';
export { codeFor, signInOn } from './sign-in';
