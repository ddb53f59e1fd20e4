/** `value` is the English text to select on the portal; `ko` and `en` are the labels in the app. */
export function createOption(value, ko, en = value) {
  return { value, label: { ko, en } };
}

export const YES_NO_OPTIONS = [createOption('No', '아니요'), createOption('Yes', '예')];
export const OTHER_OPTION = createOption('Others', '기타', 'Other');
export const AIR_OPTION = createOption('Air', '항공');
export const SEA_OPTION = createOption('Sea', '선박');
export const TRAVEL_MODE_OPTIONS = [AIR_OPTION, createOption('Land', '육로'), SEA_OPTION];
