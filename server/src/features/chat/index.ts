import { addSocketEvent } from '../../realtime/add-socket-event.ts';
import { watchEndedSessions } from '../../realtime/ended-sessions.ts';
import type { Feature } from '../feature.ts';
import { chatRoutes } from './routes.ts';
import { chatSocketEvents } from './socket-events.ts';

export const chatFeature: Feature = {
  routes: chatRoutes,
  socketSchemas: chatSocketEvents.flatMap(({ payload, reply }) =>
    reply ? [payload, reply] : [payload],
  ),
  addSocketEvents: (context) => {
    for (const event of chatSocketEvents) addSocketEvent(context, event);
    watchEndedSessions(context);
  },
};
