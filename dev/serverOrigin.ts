/** Browser tests pass their own server in the `server` query parameter. */
export const SERVER_ORIGIN: string =
  new URLSearchParams(window.location.search).get('server') ??
  import.meta.env.SERVER_ORIGIN;
