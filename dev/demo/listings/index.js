import job from './jobListings.js';
import meetup from './meetupListings.js';
import realEstate from './realEstateListings.js';
import secondHand from './secondHandListings.js';
import travelInfo from './travelInfoListings.js';
import usedCar from './usedCarListings.js';

/** `fields` are the request's. The other properties describe the activity around the listing. */
export const DEMO_LISTINGS_BY_TYPE = { job, meetup, realEstate, secondHand, travelInfo, usedCar };
