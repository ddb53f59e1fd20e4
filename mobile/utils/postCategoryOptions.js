import { POST_CATEGORIES } from '@majung/common/schemas/postSchemas.js';

const ILLUSTRATION_BY_CATEGORY = {
  hotspot: 'fire',
  restaurant: 'steaming-bowl',
  activity: 'canoe',
  shopping: 'shopping-bags',
  stay: 'bed',
};

/** Returns the ChipGroup options for choosing a post's category. */
export function listPostCategoryOptions(t) {
  return POST_CATEGORIES.map((category) => ({
    value: category,
    label: t(`postCategories.${category}`),
    illustration: ILLUSTRATION_BY_CATEGORY[category],
  }));
}
