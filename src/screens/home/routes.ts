import { HomeScreen } from './home-screen';
import { NewEstimateScreen } from './new-estimate/new-estimate-screen';
import { WaitingScreen } from './waiting-estimates';

export const homeRoutes = {
  Home: { screen: () => HomeScreen, path: '' },
  NewEstimate: { screen: () => NewEstimateScreen, path: 'new-estimate' },
  Waiting: { screen: () => WaitingScreen, path: 'waiting' },
};
