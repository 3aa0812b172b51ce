export type RecitationRoutes = {
  Player: undefined;
  Reciters: undefined;
  ReciterDownloads: { reciterId: string };
};
