import { buildWebIfStale } from '../../../scripts/buildWeb.js';

export default () => buildWebIfStale();
