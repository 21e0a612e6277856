import { eq } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import { publishEvent } from "../events/publish";
import type { Topic } from "../events/topic";
import { ProblemError } from "../http/problem";
import { businessRemovedEvent, businessUpdatedEvent, serializeBusiness } from "./schemas";
import { addVocabulary } from "./search/spelling";
import { buildT9Name } from "./search/t9";
import { buildSearchName, splitWords } from "./search/words";
import { businesses, type Business, type EditableField, type Listing } from "./tables";

export type BusinessChange = Partial<Pick<Business, EditableField>>;

function requireBusiness([business]: Business[], id: string): Business {
  if (business) return business;
  throw new ProblemError(404, "business_not_found", `No business has the ID ${id}`);
}

export async function getBusiness(executor: QueryExecutor, id: string): Promise<Business> {
  return requireBusiness(await executor.select().from(businesses).where(eq(businesses.id, id)), id);
}

/** Reads the business, and keeps an import from changing it until `transaction` ends. */
export async function lockBusiness(transaction: QueryExecutor, id: string): Promise<Business> {
  const rows = await transaction.select().from(businesses).where(eq(businesses.id, id)).for("no key update");
  return requireBusiness(rows, id);
}

function buildSearchColumns(name: string) {
  return { searchName: buildSearchName(name), t9Name: buildT9Name(name) };
}

function listTopics({ id, number }: Business): Topic[] {
  return [`business:${id}`, `number:${number}`];
}

async function announceBusiness(transaction: QueryExecutor, business: Business, topics: Topic[]) {
  await addVocabulary(transaction, splitWords(`${business.name} ${business.category}`));
  for (const topic of new Set(topics)) {
    await publishEvent(transaction, topic, businessUpdatedEvent, serializeBusiness(business));
  }
}

export async function createBusiness(transaction: QueryExecutor, listing: Listing, now: Date) {
  const business = await transaction
    .insert(businesses)
    .values({ ...listing, ...buildSearchColumns(listing.name), updatedAt: now })
    .returning()
    .then(getOnlyRow);
  await announceBusiness(transaction, business, listTopics(business));
  return business;
}

/** Applies `change` to the locked `business`, and protects the changed fields from later imports. */
export async function updateBusiness(
  transaction: QueryExecutor,
  business: Business,
  change: BusinessChange,
  now: Date,
): Promise<Business> {
  const updatedBusiness = await transaction
    .update(businesses)
    .set({
      ...change,
      ...buildSearchColumns(change.name ?? business.name),
      editedFields: [...new Set([...business.editedFields, ...(Object.keys(change) as EditableField[])])],
      updatedAt: now,
    })
    .where(eq(businesses.id, business.id))
    .returning()
    .then(getOnlyRow);
  await announceBusiness(transaction, updatedBusiness, [business, updatedBusiness].flatMap(listTopics));
  return updatedBusiness;
}

/** Lets imports update `fields` of the locked `business` again. */
export async function unprotectFields(
  transaction: QueryExecutor,
  business: Business,
  fields: EditableField[],
) {
  const editedFields = business.editedFields.filter((field) => !fields.includes(field));
  await transaction.update(businesses).set({ editedFields }).where(eq(businesses.id, business.id));
}

export async function removeBusiness(transaction: QueryExecutor, business: Business): Promise<void> {
  await transaction.delete(businesses).where(eq(businesses.id, business.id));
  for (const topic of listTopics(business)) {
    await publishEvent(transaction, topic, businessRemovedEvent, { id: business.id });
  }
}
