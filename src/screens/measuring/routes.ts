import { MeasureScreen } from './measure-screen';
import { RoomFormScreen } from './rooms/room-form-screen';
import { RoomsScreen } from './rooms/room-list';

export const measuringRoutes = {
  Measure: { screen: () => MeasureScreen, path: 'documents/:id/lines/:lineId/measure' },
  Rooms: { screen: () => RoomsScreen, path: 'projects/:projectId/rooms' },
  RoomForm: { screen: () => RoomFormScreen, path: 'projects/:projectId/room' },
};
