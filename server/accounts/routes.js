import { accountRoutes } from './accountRoutes.js';
import { authRoutes } from './authRoutes.js';
import { operatorRoutes } from './operatorRoutes.js';

export default async app => {
  app.register(authRoutes);
  app.register(accountRoutes);
  app.register(operatorRoutes);
};
