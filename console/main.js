import { QueryClientProvider } from '@tanstack/react-query';
import 'pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { dark, light } from '../src/constants/colors';
import './i18n';
import { router } from './router';
import { queryClient } from './services/api';
import './styles/base.css';
import './styles/controls.css';
import './styles/layout.css';
import './styles/tables.css';

for (const name of Object.keys(light)) {
  document.documentElement.style.setProperty(
    `--${name}`,
    `light-dark(${light[name]}, ${dark[name]})`,
  );
}

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <RouterProvider router={router} />
  </QueryClientProvider>,
);
