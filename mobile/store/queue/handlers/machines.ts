import { MACHINE_DEFAULTS } from '@rigyard/core';
import { formBody, withReading } from './forms';
import type { Handlers } from './handler';

export const MACHINE_HANDLERS: Handlers<'createMachine' | 'updateMachine' | 'deleteMachine'> = {
  createMachine: {
    title: 'New machine',
    effect: 'creates',
    shape: { fields: 'object' },
    request: (item) => ({
      method: 'POST',
      path: `/businesses/${item.businessId}/machines`,
      body: { ...formBody(item), id: item.machineId, readOn: item.readOn },
    }),
    machineAfter: (machine, item) =>
      machine ?? {
        ...MACHINE_DEFAULTS,
        ...item.fields,
        id: item.machineId,
        businessId: item.businessId,
        currency: item.currency,
        meterReadOn: item.fields.hourMeter === undefined ? null : (item.readOn ?? null),
        photos: [],
        status: 'available',
        statusReason: null,
        schedule: [],
        plans: [],
        expiries: [],
        hoursPerDay: null,
        ratingAvg: 0,
        ratingCount: 0,
        updatedAt: item.queuedAt,
      },
  },

  updateMachine: {
    title: 'Machine edit',
    effect: 'changes',
    shape: { fields: 'object', base: 'object' },
    request: (item) => ({
      method: 'PATCH',
      path: `/machines/${item.machineId}`,
      body: { ...formBody(item), readOn: 'hourMeter' in item.fields ? item.readOn : undefined },
    }),
    machineAfter(machine, { fields: { hourMeter, ...fields }, readOn, meterReplaced }) {
      const edited = machine && { ...machine, ...fields };
      return edited && hourMeter !== undefined && readOn
        ? withReading(edited, { readOn, hourMeter, meterReplaced })
        : edited;
    },
  },

  deleteMachine: {
    title: 'Delete machine',
    effect: 'deletes',
    shape: {},
    request: ({ machineId, unchangedSince }) => ({
      method: 'DELETE',
      path: `/machines/${machineId}`,
      params: { unchangedSince },
    }),
  },
};
