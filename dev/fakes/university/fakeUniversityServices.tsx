import type { PortalTransport } from '@belfry/core/portal/transport';

import type { UniversityServices } from '../../../src/services/university';
import { FakeBrowser } from './FakeBrowser';
import { FakeWebView } from './FakeWebView';

export function createFakeUniversityServices(transport: PortalTransport): UniversityServices {
  const browser = new FakeBrowser(transport);
  return {
    browserCookies: browser.cookies,
    PortalWebView: (props) => <FakeWebView {...props} browser={browser} />,
  };
}
