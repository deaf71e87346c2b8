import { Stack } from '../../navigation/stack';
import { ChildEditorScreen } from './ChildEditorScreen';
import { ChildInviteScreen } from './ChildInviteScreen';
import { ChildSignInCodeScreen } from './ChildSignInCodeScreen';
import { MemberScreen } from './MemberScreen';
import { ParentInviteScreen } from './ParentInviteScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';

export type FamilyRoutes = {
  Member: { id: string };
  ProfileEditor: { id: string };
  ChildEditor: undefined;
  ChildInvite: undefined;
  ChildSignInCode: { id: string };
  ParentInvite: undefined;
};

export const familyScreens = (
  <>
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
    <Stack.Screen name="ChildInvite" component={ChildInviteScreen} />
    <Stack.Screen name="ChildSignInCode" component={ChildSignInCodeScreen} />
    <Stack.Screen name="ParentInvite" component={ParentInviteScreen} />
  </>
);
