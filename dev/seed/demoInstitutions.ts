import type { Institution } from '@belfry/core/model/institution';

import type { Simulators } from '../simulators/startSimulators';

export type DemoInstitutions = Record<'vienna' | 'chicago' | 'unsupported', Institution>;

export function createDemoInstitutions(simulators: Simulators): DemoInstitutions {
  const { tiss, moodle, banner, canvas, identityProvider } = simulators;
  const bannerUrl = `${banner.portal.baseUrl}/ssb/registration/registerPostSignIn?mode=registration`;
  return {
    vienna: {
      id: 'demo-vienna',
      name: 'Demo Technical University',
      countryCode: 'AT',
      timeZone: 'Europe/Vienna',
      portalUrl: tiss.portal.baseUrl,
      portals: [tiss.portal, moodle.portal],
      serviceLinks: [
        { label: 'TISS', url: tiss.portal.baseUrl },
        { label: 'Moodle', url: `${moodle.portal.baseUrl}/my/` },
        { label: 'Favourites', url: `${tiss.portal.baseUrl}/education/favorites.xhtml` },
      ],
      connectorSupports: { timetable: true, coursework: true, registration: true },
    },
    chicago: {
      id: 'demo-chicago',
      name: 'Demo State University',
      countryCode: 'US',
      timeZone: 'America/Chicago',
      portalUrl: bannerUrl,
      portals: [banner.portal, canvas.portal],
      serviceLinks: [
        { label: 'Banner', url: bannerUrl },
        { label: 'Canvas', url: canvas.portal.baseUrl },
      ],
      connectorSupports: { timetable: true, coursework: true, registration: true },
    },
    unsupported: {
      id: 'demo-unsupported',
      name: 'École Démo des Beaux-Arts',
      countryCode: 'FR',
      timeZone: 'Europe/Paris',
      portalUrl: identityProvider.origin,
      portals: [],
      serviceLinks: [],
      connectorSupports: { timetable: false, coursework: false, registration: false },
    },
  };
}
