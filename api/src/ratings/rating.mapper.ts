import { monthStart, publicName, type Rating } from '@rigyard/core';
import type { RatingRow } from './ratings.repository';

export const toRating = (row: RatingRow): Rating => ({
  id: row.id,
  rentalId: row.rentalId,
  raterUserId: row.raterUserId,
  raterName: publicName(row.raterDisplayName),
  counter: row.counter,
  machineId: row.machineId,
  machineName: row.machineName,
  businessId: row.businessId,
  businessName: row.businessName,
  stars: row.stars,
  comment: row.comment,
  rentalDays: row.rentalDays,
  hiredIn: monthStart(row.hiredOn),
  month: row.month,
  edited: row.edited,
  reply: row.replyHiddenFor === null ? row.reply : null,
  replyEdited: row.replyEdited,
  replyHidden: row.replyHiddenFor !== null,
  hiddenFor: row.hiddenFor,
  createdAt: row.createdAt,
});
