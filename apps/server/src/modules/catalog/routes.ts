import type { Locale, Product } from '@center/core/contracts';
import { localName } from '@center/core/language';
import { eq, type SQL, sql } from 'drizzle-orm';

import { found } from '../../db/queries';
import { disciplines, products } from '../../db/schema';
import type { Routes } from '../../plugins/route';

function inLanguage(product: typeof products.$inferSelect, locale: Locale): Product {
  return { ...product, name: localName(product, locale) };
}

export const catalogRoutes: Routes = (route, { db, live }) => {
  async function listProducts(locale: Locale, which?: SQL): Promise<{ items: Product[] }> {
    const rows = await db
      .select()
      .from(products)
      .where(which)
      .orderBy(products.duration_days, products.price_cents, products.id);
    return { items: rows.map((product) => inLanguage(product, locale)) };
  }

  function saved<T>(rows: T[]): T {
    live.publish('everyone', 'catalog');
    return found(rows);
  }

  route('GET /disciplines', async () => ({
    items: await db.select().from(disciplines).orderBy(disciplines.seq),
  }));
  route('POST /staff/disciplines', async ({ body }) =>
    saved(await db.insert(disciplines).values(body).returning()),
  );
  route('PATCH /staff/disciplines/:id', async ({ params: { id }, body }) =>
    saved(
      await db
        .update(disciplines)
        .set({ ...body, id })
        .where(eq(disciplines.id, id))
        .returning(),
    ),
  );

  route('GET /products', ({ caller }) => listProducts(caller.locale, eq(products.active, true)));
  route('GET /staff/products', ({ caller }) => listProducts(caller.locale));
  route('POST /staff/products', async ({ caller, body }) => {
    const duration_days = body.kind === 'day_pass' ? 1 : body.duration_days;
    return inLanguage(
      saved(
        await db
          .insert(products)
          .values({ ...body, duration_days })
          .returning(),
      ),
      caller.locale,
    );
  });
  route('PATCH /staff/products/:id', async ({ caller, params, body }) => {
    const duration_days = sql`case ${products.kind} when 'day_pass' then 1 else ${body.duration_days ?? products.duration_days} end`;
    const rows = await db
      .update(products)
      .set({ ...body, duration_days })
      .where(eq(products.id, params.id))
      .returning();
    return inLanguage(saved(rows), caller.locale);
  });
};
