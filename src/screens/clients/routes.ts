import { ClientFormScreen } from './client-form-screen';
import { ClientScreen } from './client-screen';
import { ClientChooserScreen, ClientsScreen } from './clients-screen';

export const clientRoutes = {
  Clients: { screen: () => ClientsScreen, path: 'clients' },
  Client: { screen: () => ClientScreen, path: 'clients/:id' },
  ClientForm: { screen: () => ClientFormScreen, path: 'client-form' },
  ClientChooser: { screen: () => ClientChooserScreen, path: 'choose-client' },
};
