export type WishesRoutes = {
  Wishes: undefined;
  EditWish: { wishId: string };
};
