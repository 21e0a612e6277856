/** Adds the theme routes to the fake API, and gives the picker a photo. The result holds the stored themes. */
export function serveThemes({ api, files }) {
  const themesById = new Map();
  files.nextPick.image = { uri: "file:///photo.jpg", width: 4000, height: 3000 };
  api.setHandler(
    "GET /themes",
    api.requireUser(() => ({ items: [...themesById.values()], nextCursor: null })),
  );
  api.setHandler("DELETE /themes/{id}", ({ params }) => void themesById.delete(params.id));
  api.setHandler("GET /media/{id}", () => new Response(new Uint8Array([1])));
  api.setHandler(
    "PUT /themes/{id}",
    api.requireUser((user, { params: { id }, body }) => {
      themesById.set(id, { ...body, id, ownerId: user.id, backgroundUrl: `/media/${body.mediaId}` });
      return themesById.get(id);
    }),
  );
  return themesById;
}
