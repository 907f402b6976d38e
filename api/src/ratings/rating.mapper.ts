import { publicName, type Rating } from '@rigyard/core';
import type { RatingRow } from './ratings.repository';

export const toRating = (row: RatingRow): Rating => ({
  id: row.id,
  rentalId: row.rentalId,
  raterUserId: row.raterUserId,
  raterName: publicName(row.raterDisplayName),
  machineId: row.machineId,
  machineName: row.machineName,
  businessId: row.businessId,
  businessName: row.businessName,
  stars: row.stars,
  comment: row.comment,
  rentalDays: row.rentalDays,
  month: row.month,
  edited: row.edited,
  reply: row.reply,
  replyEdited: row.replyEdited,
  createdAt: row.createdAt,
});
