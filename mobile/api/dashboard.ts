import type { Dashboard } from '@rigyard/core';
import { api } from './client';

export const getDashboard = (businessId: string): Promise<Dashboard> =>
  api.get(`/businesses/${businessId}/dashboard`);
