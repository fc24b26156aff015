export const tripSections = [
  'map',
  'stages',
  'accommodations',
  'expenses',
] as const;
export type TripSection = (typeof tripSections)[number];

export type TabParams = {
  Dashboard: undefined;
  Trips: undefined;
  Accommodations: undefined;
  Vehicles: undefined;
};

/** A screen whose `tripId` names a locked trip is covered until it is unlocked. */
export type StackParams = {
  TripDetail: { tripId: string; section?: TripSection };
  TripEditor: { tripId?: string } | undefined;
  StageEditor: { tripId: string; stageId?: string };
  PlaceEditor: { tripId: string; placeId?: string };
  ExpenseEditor: {
    tripId: string;
    expenseId?: string;
    accommodationId?: string;
  };
  VehicleEditor: { vehicleId?: string } | undefined;
  AccommodationDetail: { tripId: string; accommodationId: string };
  AccommodationEditor:
    | {
        tripId?: string;
        accommodationId?: string;
        /** `extend` and `again` start from `accommodationId`. */
        intent?: 'tonight' | 'extend' | 'again';
        checkIn?: string;
        checkOut?: string;
      }
    | undefined;
  AccommodationStatistics: undefined;
  AccommodationImport: undefined;
  Tracking: { tripId?: string } | undefined;
  GpxImport: { tripId?: string } | undefined;
  Share: { tripId: string; intent?: 'leave' };
  JoinTrip: undefined;
  DeviceSync: undefined;
  OtherVersions: undefined;
  Settings: undefined;
  HelpCentre: undefined;
  HelpArticle: { articleId: string };
  HelpGlossary: undefined;
};

export type RouteName = keyof TabParams | keyof StackParams;

export interface RouteEntry {
  /** The link and web address; `:name` is a parameter, `:name?` an optional one. */
  path: string;
  /** The article that the screen's help button opens. */
  article: string;
}

// Addresses stay clear of the API's, which the same server answers.
export const tabRoutes = {
  Dashboard: { path: '', article: 'getting-started' },
  Trips: { path: 'trips', article: 'plan-a-trip' },
  Accommodations: { path: 'accommodations', article: 'find-an-accommodation' },
  Vehicles: { path: 'vehicles', article: 'manage-vehicles' },
} satisfies Record<keyof TabParams, RouteEntry>;

export const stackRoutes = {
  TripDetail: { path: 'trip/:tripId', article: 'plan-a-trip' },
  TripEditor: { path: 'edit-trip/:tripId?', article: 'plan-a-trip' },
  StageEditor: {
    path: 'trip/:tripId/stage/:stageId?',
    article: 'log-stages-and-places',
  },
  PlaceEditor: {
    path: 'trip/:tripId/place/:placeId?',
    article: 'log-stages-and-places',
  },
  ExpenseEditor: {
    path: 'trip/:tripId/expense/:expenseId?',
    article: 'track-expenses',
  },
  VehicleEditor: { path: 'vehicle/:vehicleId?', article: 'manage-vehicles' },
  AccommodationDetail: {
    path: 'trip/:tripId/accommodation/:accommodationId',
    article: 'arrive-at-an-accommodation',
  },
  AccommodationEditor: {
    path: 'edit-accommodation/:tripId?/:accommodationId?',
    article: 'add-an-accommodation',
  },
  AccommodationStatistics: { path: 'statistics', article: 'read-statistics' },
  AccommodationImport: {
    path: 'import-spreadsheet',
    article: 'import-a-spreadsheet',
  },
  Tracking: { path: 'tracking', article: 'record-a-route' },
  GpxImport: { path: 'import-gpx', article: 'import-and-export-gpx' },
  Share: { path: 'trip/:tripId/share', article: 'share-a-trip' },
  JoinTrip: { path: 'join', article: 'share-a-trip' },
  DeviceSync: { path: 'settings/sync', article: 'sync-your-devices' },
  OtherVersions: { path: 'other-versions', article: 'resolve-newer-versions' },
  Settings: { path: 'settings', article: 'language-and-units' },
  HelpCentre: { path: 'help', article: 'use-help' },
  HelpArticle: { path: 'help/article/:articleId', article: 'use-help' },
  HelpGlossary: { path: 'help/glossary', article: 'speak-at-reception' },
} satisfies Record<keyof StackParams, RouteEntry>;

export const routeTable: Record<RouteName, RouteEntry> = {
  ...tabRoutes,
  ...stackRoutes,
};
