export {notifyDeskReply} from './notifyDeskReply';
export {notifyGatheringChange} from './notifyGatheringChange';
export {notifyIssuedLetters, notifyLetterChange} from './notifyLetters';
export {notifySeatOffer} from './notifySeatOffer';
