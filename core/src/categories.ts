export const categoryIds = ['events', 'yard', 'moving', 'cleaning', 'assembly', 'repairs', 'other'] as const;

export type CategoryId = (typeof categoryIds)[number];
