export { apiUrl, mapboxToken } from '../../app.json';
