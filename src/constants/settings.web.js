// The browser build is served by the API, which also hands it the token.
export const apiUrl = window.location.origin;
export const mapboxToken = '';
