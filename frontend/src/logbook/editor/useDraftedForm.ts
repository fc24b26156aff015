import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
} from 'react-hook-form';
import { AppState } from 'react-native';
import type { z } from 'zod';

import { deviceLogbook } from '../instance';
import type { Draft } from '../store/drafts';
import { createDraftKeeper } from './draftKeeper';
import { EditedTripContext } from './editedTrip';
import { type EditableEntity, type Subject, versionOf } from './subject';

export interface FormOptions<
  E extends EditableEntity,
  Values extends FieldValues,
  Output,
> {
  subject: Subject<E>;
  /** The form's values, as JSON. A `photos` value is stored and cleaned up by the editor. */
  toValues(subject: Subject<E>): Values;
  schema: z.ZodType<Output, Values>;
  /** Names the draft where it is offered again. */
  titleOf(values: Values): string;
  /** For a form that chooses its trip among the stored ones, rather than getting it from the route. */
  tripIdOf?(values: Values): string | undefined;
}

const givenParams = (params: object = {}) =>
  Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== undefined)
  );

/** A form that starts from its recovered draft, if there is one, and keeps its draft on disk. */
export function useDraftedForm<
  E extends EditableEntity,
  Values extends FieldValues,
  Output,
>({
  subject,
  toValues,
  schema,
  titleOf,
  tripIdOf,
}: FormOptions<E, Values, Output>) {
  const { name, params } = useRoute();
  const reportTrip = useContext(EditedTripContext);

  function fromSubject() {
    const values = toValues(subject);
    return {
      values,
      initialValues: values,
      baseVersion: versionOf(subject.record),
    };
  }

  const [start] = useState(() => {
    const route = { name, params: givenParams(params) };
    const recovered = deviceLogbook.read
      .drafts()
      .find((draft) => dequal(draft.route, route));
    const fresh = fromSubject();
    const draft: Draft = recovered
      ? { ...recovered, values: { ...fresh.values, ...recovered.values } }
      : {
          ...fresh,
          id: deviceLogbook.newId(),
          route,
          title: '',
          tripIds: [],
          stagedPhotoIds: [],
        };
    const routeTripId = route.params.tripId as string | undefined;
    return {
      keeper: createDraftKeeper(deviceLogbook.store, draft),
      recovered,
      routeTripId,
    };
  });
  const { keeper } = start;
  const [isDirty, setDirty] = useState(keeper.isDirty);
  const [isRecovered, setRecovered] = useState(!!start.recovered);

  const form = useForm<Values, unknown, Output>({
    defaultValues: keeper.current().values as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });

  function follow(values: Values, base?: Partial<Draft>) {
    const tripIds = [start.routeTripId, tripIdOf?.(values)].filter(
      (id) => id !== undefined
    );
    const trip = subject.trip?.isProtected ? undefined : subject.trip;
    keeper.follow({ ...base, values, tripIds, trip, title: titleOf(values) });
    setDirty(keeper.isDirty());
    reportTrip(tripIdOf?.(values));
  }

  function startOver() {
    const fresh = fromSubject();
    follow(fresh.values, fresh);
    form.reset(fresh.values);
    setRecovered(false);
  }

  function prefill<Name extends Path<Values>>(
    name: Name,
    value: PathValue<Values, Name>
  ) {
    const initialValues = { ...keeper.current().initialValues, [name]: value };
    follow({ ...form.getValues(), [name]: value }, { initialValues });
    form.setValue(name, value);
  }

  const onTyped = useEffectEvent(follow);
  const onOpened = useEffectEvent(() =>
    reportTrip(tripIdOf?.(form.getValues()))
  );
  useEffect(() => {
    onOpened();
    const stopFollowing = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => onTyped(values),
    });
    const leavingApp = AppState.addEventListener('change', keeper.flush);
    return () => {
      stopFollowing();
      leavingApp.remove();
      keeper.flush();
    };
  }, [form, keeper]);

  // An untouched form shows an incoming change at once; a dirty one never does.
  const onIncoming = useEffectEvent(() => {
    const isNewer = versionOf(subject.record) !== keeper.current().baseVersion;
    if (isNewer && !keeper.isDirty()) startOver();
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the form is a store outside React
  useEffect(() => onIncoming(), [subject]);

  return { form, keeper, isDirty, isRecovered, startOver, prefill };
}
