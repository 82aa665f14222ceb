import type { UniversityServices } from '../../services/university';
import { browserCookies } from './browserCookies';
import { PortalWebView } from './PortalWebView';

export function createUniversityServices(): UniversityServices {
  return { browserCookies, PortalWebView };
}
