import { newProductId } from '@skinscan/domain/commands/edits';
import { ProductDraft } from '@skinscan/domain/schemas/product';
import { randomUUID } from 'node:crypto';
import type { Api, Caller } from '../../http/route.ts';
import { ApiProduct as response, toApiProduct } from '../products/api-product.ts';
import { IdParams as params } from '../records/params.ts';
import { found, type Editor, type RecordsService } from '../records/service.ts';

async function put(caller: Caller, { edit }: Editor, productId: string, draft: ProductDraft) {
  const { ownProducts } = await edit({ type: 'product.put', productId, draft });
  return toApiProduct(caller, found(ownProducts[productId], 'Product'));
}

const ownId = async ({ find }: Editor, id: string) => found(await find('ownProducts', id), 'Product').id;

export function ownProductRoutes(api: Api, records: RecordsService) {
  api.post(
    '/products',
    {
      summary: 'Add a product of your own, or update it by its barcode',
      body: ProductDraft,
      response,
      status: 201,
    },
    ({ caller, body }) =>
      records.change(caller, (editor) => put(caller, editor, newProductId(body, randomUUID), body)),
  );

  api.put(
    '/products/:id',
    { summary: 'Edit a product of your own', params, body: ProductDraft, response },
    ({ caller, params: { id }, body }) =>
      records.change(caller, async (editor) => put(caller, editor, await ownId(editor, id), body)),
  );

  api.delete(
    '/products/:id',
    { summary: 'Delete a product of your own', params },
    ({ caller, params: { id } }) =>
      records.change(caller, async (editor) => {
        await editor.edit({ type: 'product.delete', productId: await ownId(editor, id) });
      }),
  );
}
