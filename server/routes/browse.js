import { SERVICE_RADIUS_MILES } from '@embossa/domain/limits.js';
import { createIntegerField, idField, zipField } from '@embossa/domain/schemas/fields.js';
import { geocodeSchema, jobSchema } from '@embossa/domain/schemas/jobs.js';
import * as z from 'zod';
import { createCursorField, mapPage, newestFirstQuerySchema } from '../database/pagination.js';
import { presentListing } from '../presenters/jobs.js';
import {
  presentNotary,
  presentNotaryProfile,
  presentPublicReview,
} from '../presenters/notaries.js';
import { geocodeAddress, reverseGeocode } from '../services/geocoding/geocode.js';
import { readPriceGuide } from '../services/jobs/priceGuide.js';
import { searchJobs } from '../services/jobs/search.js';
import { countServingNotaries } from '../services/notaries/coverage.js';
import { findPublicProfile, searchNotaries } from '../services/notaries/directory.js';
import { listReviews } from '../services/reviews/reviews.js';
import {
  createNumberParameter,
  documentCategoryField,
  latitudeField,
  longitudeField,
  sortKeyField,
} from './queryFields.js';

const areaFields = {
  zip: zipField.optional(),
  lat: createNumberParameter(latitudeField).optional(),
  lng: createNumberParameter(longitudeField).optional(),
  radiusMiles: createNumberParameter(
    createIntegerField({ min: 1, max: SERVICE_RADIUS_MILES.max }),
  ).optional(),
  cursor: createCursorField(sortKeyField, idField),
};

const createSearchQuery = (fields) =>
  z.object(fields).refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'Give both lat and lng.',
  });

export const browseRoutes = [
  {
    method: 'get',
    path: '/jobs',
    summary: 'List open jobs, nearest first',
    access: 'public',
    query: createSearchQuery({ ...areaFields, documentType: documentCategoryField.optional() }),
    handle: async (context, { user, query, view }) =>
      mapPage(await searchJobs(context, user, query), (job) => presentListing(job, view)),
  },
  {
    method: 'get',
    path: '/notaries',
    summary: 'List notaries, nearest first',
    access: 'public',
    query: createSearchQuery(areaFields),
    handle: async (context, { user, query, view }) =>
      mapPage(await searchNotaries(context, user, query), (notary) => presentNotary(notary, view)),
  },
  {
    method: 'get',
    path: '/notaries/:id',
    summary: "Read a notary's public profile",
    access: 'public',
    handle: async (context, { user, id, view }) =>
      presentNotaryProfile(await findPublicProfile(context, user, id), view),
  },
  {
    method: 'get',
    path: '/notaries/:id/reviews',
    summary: "List a notary's reviews",
    access: 'public',
    query: newestFirstQuerySchema,
    handle: async (context, { user, id, query, view }) =>
      mapPage(await listReviews(context, user, id, query), (review) =>
        presentPublicReview(review, view),
      ),
  },
  {
    method: 'post',
    path: '/geocode',
    summary: 'Resolve an address or ZIP code',
    access: 'anonymous',
    body: geocodeSchema,
    async handle(context, { body }) {
      const location = geocodeAddress(body.address, { requireStreet: body.requireStreet });
      return { ...location, notaryCount: await countServingNotaries(context, location) };
    },
  },
  {
    method: 'post',
    path: '/geocode/reverse',
    summary: 'Find the ZIP code nearest to a point',
    access: 'anonymous',
    body: z.object({ lat: latitudeField, lng: longitudeField }),
    handle: (context, { body }) => reverseGeocode(body),
  },
  {
    method: 'get',
    path: '/price-guide',
    summary: 'Read the usual price range near a ZIP code',
    access: 'anonymous',
    query: z.object({
      documentType: documentCategoryField,
      mode: jobSchema.shape.mode,
      zip: zipField,
    }),
    handle: (context, { query }) => readPriceGuide(context, query),
  },
  {
    method: 'get',
    path: '/operator',
    summary: "Read the operator's name and contact address",
    access: 'anonymous',
    handle: ({ config }) => config.operator,
  },
];
