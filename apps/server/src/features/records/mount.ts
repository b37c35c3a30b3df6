import type { Context } from '../../context.ts';
import type { Api } from '../../http/route.ts';
import type { CatalogueService } from '../catalogue/service.ts';
import { listRoutes } from '../collection/list-routes.ts';
import { savedRoutes } from '../collection/saved-routes.ts';
import { ownProductRoutes } from '../own-products/routes.ts';
import type { FileRemoval } from '../photos/file-removal.ts';
import { photoRecordRoutes } from '../photos/record-routes.ts';
import { profileRoutes } from '../profile/routes.ts';
import { routineRoutes } from '../routines/routes.ts';
import { syncRoutes } from '../sync/routes.ts';
import { createSyncService } from '../sync/service.ts';
import { createRecordsService } from './service.ts';

/** Adds every route that reads or edits a user's records. */
export function mountRecords(api: Api, context: Context, catalogue: CatalogueService, removal: FileRemoval) {
  const findInCatalogue = (productId: string) => catalogue.current().find([productId]);
  syncRoutes(api, createSyncService(context, findInCatalogue), removal);

  const records = createRecordsService(context, findInCatalogue);
  for (const routes of [profileRoutes, listRoutes, savedRoutes, routineRoutes, ownProductRoutes])
    routes(api, records);
  photoRecordRoutes(api, records, removal);
  return records;
}
