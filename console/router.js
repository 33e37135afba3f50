import { createBrowserRouter, Navigate } from 'react-router';
import Frame from './components/Frame';
import ActionLogPage from './pages/ActionLogPage';
import CrashPage from './pages/CrashPage';
import DataSetsPage from './pages/data/DataSetsPage';
import PositionsPage from './pages/data/PositionsPage';
import UploadPage from './pages/data/UploadPage';
import ListingsPage from './pages/ListingsPage';
import OfficesPage from './pages/offices/OfficesPage';
import PasswordResetPage from './pages/PasswordResetPage';
import RateTablePage from './pages/rates/RateTablePage';
import RateTablesPage from './pages/rates/RateTablesPage';

const PAGES = [
  { path: 'data', icon: 'server-outline', Component: DataSetsPage },
  { path: 'upload', icon: 'cloud-upload-outline', Component: UploadPage },
  { path: 'positions', icon: 'location-outline', Component: PositionsPage },
  { path: 'rates', icon: 'calculator-outline', Component: RateTablesPage },
  { path: 'offices', icon: 'business-outline', Component: OfficesPage },
  { path: 'listings', icon: 'home-outline', Component: ListingsPage },
  { path: 'resets', icon: 'key-outline', Component: PasswordResetPage },
  { path: 'log', icon: 'time-outline', Component: ActionLogPage },
];

const HOME = <Navigate to="/data" replace />;

export const router = createBrowserRouter(
  [
    {
      element: <Frame pages={PAGES} />,
      ErrorBoundary: CrashPage,
      children: [
        ...PAGES,
        { index: true, element: HOME },
        { path: 'rates/:name', Component: RateTablePage },
        { path: '*', element: HOME },
      ],
    },
  ],
  { basename: '/console' },
);
