import { RoomFormScreen } from './room-form-screen';
import { RoomsScreen } from './rooms-screen';

export const roomRoutes = {
  Rooms: { screen: RoomsScreen, path: 'projects/:projectId/rooms' },
  RoomForm: { screen: RoomFormScreen, path: 'projects/:projectId/room' },
};
