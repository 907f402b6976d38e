import type { Page, Pin, PlaceMap, Town } from '@rigyard/core';
import { api } from './client';

export const suggestTowns = (q: string): Promise<Page<Town>> => api.get('/places', { q });

export const getMap = (pin: Pin): Promise<PlaceMap> => api.get('/places/map', pin);
