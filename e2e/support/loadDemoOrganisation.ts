import { loadDemoData } from '@dev/demo/loadDemoData';

import { API_URL } from './settings';

export default function loadDemoOrganisation() {
  return loadDemoData(API_URL);
}
