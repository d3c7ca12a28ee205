import type { Feature } from '../feature.ts';
import { profileRoutes } from './profile-routes.ts';
import { signInRoutes } from './sign-in-routes.ts';

export const accountsFeature: Feature = { routes: [...signInRoutes, ...profileRoutes] };
