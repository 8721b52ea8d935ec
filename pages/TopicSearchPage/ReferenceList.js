import ReferenceCard from './ReferenceCard';
import ResultList from './ResultList';

export default function ReferenceList({references, ...listProps}) {
  return (
    <ResultList
      data={references}
      keyExtractor={reference => reference}
      renderCard={reference => (
        <ReferenceCard key={reference} reference={reference} />
      )}
      {...listProps}
    />
  );
}
