export const VISITOR_IDS = ['luna-moth', 'hedgehog', 'owl'] as const
export type VisitorId = (typeof VISITOR_IDS)[number]
