export {closeDeskThread} from './closeDeskThread';
export {createDeskThread} from './createDeskThread';
export {sendDeskMessage} from './sendDeskMessage';
export {updateDeskMemberDetails} from './updateDeskMemberDetails';
