import { ItemAnswers } from '../answers/components/ItemAnswers';
import { ItemDiscussionLink } from '../discussion/components/ItemDiscussionLink';
import { ItemDayActions } from '../today/components/ItemDayActions';
import { ItemDetails } from './components/ItemDetails';

/** The sections of the item sheet in order. Each receives `{ tripId, day, item, onClose }`. */
export const ITEM_SHEET_SECTIONS = {
  details: ItemDetails,
  dayActions: ItemDayActions,
  answers: ItemAnswers,
  discussion: ItemDiscussionLink,
};
