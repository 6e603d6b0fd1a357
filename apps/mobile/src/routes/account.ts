export type AccountRoutes = {
  Settings: undefined;
  CommunityRules: undefined;
  DeleteAccount: undefined;
};
