import { HomeScreen } from './home-screen';

export const homeRoutes = {
  Home: { screen: HomeScreen, path: '' },
};
