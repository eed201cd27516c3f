UPDATE "store_refunds" SET "provider_ref" = encode(sha256(convert_to("provider_ref", 'UTF8')), 'hex');
