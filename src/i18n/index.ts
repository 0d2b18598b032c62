export { defineTexts } from './define-texts';
export type { Texts, TextValues, Translate } from './define-texts';
export {
  describeRefusal,
  isRefused,
  showRefusalTimesIn,
} from './describe-refusal';
export type { Refused } from './describe-refusal';
export { createFormat } from './format';
export type { Format, Moment } from './format';
export {
  currentLanguage,
  deviceLanguage,
  localeOf,
  setLanguage,
  useLanguage,
} from './language';
export { commonText, useCommonTexts } from './texts/common.texts';
