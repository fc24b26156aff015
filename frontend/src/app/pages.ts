import type { ComponentType } from 'react';

import { AccommodationDetailPage } from '@/pages/accommodation-detail';
import { AccommodationEditorPage } from '@/pages/accommodation-editor';
import { AccommodationImportPage } from '@/pages/accommodation-import';
import { AccommodationStatisticsPage } from '@/pages/accommodation-statistics';
import { AccommodationsPage } from '@/pages/accommodations';
import { DashboardPage } from '@/pages/dashboard';
import { DeviceSyncPage } from '@/pages/device-sync';
import { ExpenseEditorPage } from '@/pages/expense-editor';
import { GpxImportPage } from '@/pages/gpx-import';
import { HelpArticlePage } from '@/pages/help-article';
import { HelpCentrePage } from '@/pages/help-centre';
import { HelpGlossaryPage } from '@/pages/help-glossary';
import { JoinTripPage } from '@/pages/join-trip';
import { OtherVersionsPage } from '@/pages/other-versions';
import { PlaceEditorPage } from '@/pages/place-editor';
import { SettingsPage } from '@/pages/settings';
import { SharePage } from '@/pages/share';
import { StageEditorPage } from '@/pages/stage-editor';
import { TrackingPage } from '@/pages/tracking';
import { TripDetailPage } from '@/pages/trip-detail';
import { TripEditorPage } from '@/pages/trip-editor';
import { TripsPage } from '@/pages/trips';
import { VehicleEditorPage } from '@/pages/vehicle-editor';
import { VehiclesPage } from '@/pages/vehicles';
import type { RouteName } from '@/shared/navigation/routeTable';

/** Functions, so that a page's code is evaluated only when it first opens. */
export const pages: Record<RouteName, () => ComponentType> = {
  Dashboard: () => DashboardPage,
  Trips: () => TripsPage,
  Accommodations: () => AccommodationsPage,
  Vehicles: () => VehiclesPage,
  TripDetail: () => TripDetailPage,
  TripEditor: () => TripEditorPage,
  StageEditor: () => StageEditorPage,
  PlaceEditor: () => PlaceEditorPage,
  ExpenseEditor: () => ExpenseEditorPage,
  VehicleEditor: () => VehicleEditorPage,
  AccommodationDetail: () => AccommodationDetailPage,
  AccommodationEditor: () => AccommodationEditorPage,
  AccommodationStatistics: () => AccommodationStatisticsPage,
  AccommodationImport: () => AccommodationImportPage,
  Tracking: () => TrackingPage,
  GpxImport: () => GpxImportPage,
  Share: () => SharePage,
  JoinTrip: () => JoinTripPage,
  DeviceSync: () => DeviceSyncPage,
  OtherVersions: () => OtherVersionsPage,
  Settings: () => SettingsPage,
  HelpCentre: () => HelpCentrePage,
  HelpArticle: () => HelpArticlePage,
  HelpGlossary: () => HelpGlossaryPage,
};
