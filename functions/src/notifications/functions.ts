export {notifyDeskReply} from './notifyDeskReply';
export {notifyGatheringChange} from './notifyGatheringChange';
export {notifySeatOffer} from './notifySeatOffer';
