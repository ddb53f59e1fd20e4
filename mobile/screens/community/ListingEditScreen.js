import { buildFormValues } from '../../components/community/form/formValues.js';
import ListingForm from '../../components/community/form/ListingForm.js';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import FormSkeleton from '../../components/form/FormSkeleton.js';
import EmptyState from '../../components/ui/EmptyState.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useListingForm } from '../../hooks/useListingForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useListing, useListingUpdate } from '../../services/listingService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { showToast } from '../../utils/toasts.js';

function EditForm({ listing, onSaved }) {
  const { t } = useLocale();
  const listingUpdate = useListingUpdate(listing.id, { isErrorHandled: true });
  const form = useListingForm({
    defaultValues: buildFormValues(listing),
    async onSubmit(changes) {
      await listingUpdate.mutateAsync(changes);
      showToast(t('common.saved'));
      onSaved();
    },
  });
  return (
    <ListingForm form={form} title={t('listingForm.editTitle')} submitLabel={t('common.save')}>
      <DiscardGuard form={form} />
    </ListingForm>
  );
}

export default function ListingEditScreen({ navigation, route }) {
  const { t } = useLocale();
  const query = useListing(route.params.id);
  const isOwn = useAccountId() === query.data?.authorId;
  if (isOwn)
    return <EditForm key={query.data.id} listing={query.data} onSaved={navigation.goBack} />;

  return (
    <Screen title={t('listingForm.editTitle')}>
      <SignInGate reason={t('listings.guestReasons.myListings')}>
        <QueryState query={query} skeleton={<FormSkeleton />} errorTitle={t('listings.errorTitle')}>
          {() => <EmptyState illustration="locked" title={t('errors.FORBIDDEN')} />}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
