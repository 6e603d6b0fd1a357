export type AccountRoutes = { Settings: undefined; CommunityRules: undefined };
