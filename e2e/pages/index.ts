import { clientsPage } from './clients';
import { editorPage } from './editor';
import { homePage } from './home';
import { onSitePage } from './on-site';
import { orderingPage } from './ordering';
import { pricelistsPage } from './pricelists';
import { projectsPage } from './projects';

/** The app's screens. `user` is a browser's or a stand-in phone's, so journeys run on both. */
export const pages = (user) => ({
  home: homePage(user),
  clients: clientsPage(user),
  projects: projectsPage(user),
  editor: editorPage(user),
  onSite: onSitePage(user),
  ordering: orderingPage(user),
  pricelists: pricelistsPage(user),
});
