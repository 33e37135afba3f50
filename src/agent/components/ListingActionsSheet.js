import { useTranslation } from 'react-i18next';
import { statusMayBecome } from '../../../domain/listing';
import { Body, MenuRow, Sheet } from '../../components';
import { useFormat, useSave } from '../../hooks';
import { deleteListing, editListing } from '../services/listings';

const SHEET_HEIGHT = 340;
const ICONS = {
  reserved: 'bookmark',
  closed: 'checkmark-done',
  deleted: 'trash',
};

// None of these can be undone, so each asks first.
const Action = ({ outcome, change, onDone }) => {
  const { t } = useTranslation();
  const destructive = outcome === 'deleted';
  const title = t(`agent.listings.make.${outcome}.action`);
  const effect = t(`agent.listings.make.${outcome}.effect`);
  const { save, disabled } = useSave(() => change().then(onDone), {
    confirm: {
      title: t(`agent.listings.make.${outcome}.question`),
      message: `${effect} ${t('agent.listings.final')}`,
      confirmLabel: title,
      destructive,
    },
  });
  return (
    <MenuRow
      icon={ICONS[outcome]}
      tone={destructive ? 'danger' : 'info'}
      title={title}
      caption={effect}
      trailingIcon={null}
      disabled={disabled}
      onPress={save}
    />
  );
};

const ListingActionsSheet = ({ listing, onClose }) => {
  const format = useFormat();
  const laterStatuses = ['reserved', 'closed'].filter(
    status =>
      status !== listing.status && statusMayBecome(listing.status, status),
  );
  return (
    <Sheet
      visible
      title={`${listing.complexName} ${format.m2(listing.areaM2)}`}
      height={SHEET_HEIGHT}
      onClose={onClose}
    >
      <Body>
        {laterStatuses.map(status => (
          <Action
            key={status}
            outcome={status}
            change={() => editListing(listing.id, { status })}
            onDone={onClose}
          />
        ))}
        <Action
          outcome="deleted"
          change={() => deleteListing(listing.id)}
          onDone={onClose}
        />
      </Body>
    </Sheet>
  );
};

export default ListingActionsSheet;
