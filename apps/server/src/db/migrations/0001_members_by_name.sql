DROP INDEX "profiles_search_name_index";--> statement-breakpoint
CREATE INDEX "profiles_by_name" ON "profiles" USING btree (nullif("search_name", ''),"email");