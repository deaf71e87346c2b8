import { Stack } from '../../navigation/stack';
import { AchievementEditorScreen, type AchievementDraft } from './AchievementEditorScreen';
import { AchievementScreen } from './AchievementScreen';
import { BookEditorScreen, type BookDraft } from './BookEditorScreen';
import { BookScreen } from './BookScreen';

interface EditorParams<Draft> {
  id?: string;
  childId?: string;
  /** What had been typed when Android closed the app behind the camera. It comes with that `photoPath`. */
  draft?: Draft;
  photoPath?: string;
}

export type RecordRoutes = {
  Book: { id: string };
  Achievement: { id: string };
  BookEditor: EditorParams<BookDraft> | undefined;
  AchievementEditor: EditorParams<AchievementDraft> | undefined;
};

export const recordScreens = (
  <>
    <Stack.Screen name="Book" component={BookScreen} />
    <Stack.Screen name="BookEditor" component={BookEditorScreen} />
    <Stack.Screen name="Achievement" component={AchievementScreen} />
    <Stack.Screen name="AchievementEditor" component={AchievementEditorScreen} />
  </>
);
