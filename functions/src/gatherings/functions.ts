export {listAttendees, removeAttendee, undoCheckIn} from './attendees';
export {checkInMember} from './checkInMember';
export {acceptOffer, replyToGathering} from './replies';
export {
  allocateSeatsOnGatheringUpdate,
  expireOffers,
  releaseSeatsOnSuspension,
} from './triggers';
