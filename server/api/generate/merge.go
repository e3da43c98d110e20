package main

import (
	"bytes"
	"fmt"
	"os"
	"path/filepath"

	"go.yaml.in/yaml/v3"
)

const generatedHeader = "# Generated from contract/*.yaml by `npm run generate`. DO NOT EDIT.\n"

// mergeContractFiles joins the files that match pattern into one YAML document.
func mergeContractFiles(pattern string) ([]byte, error) {
	paths, err := filepath.Glob(pattern)
	if err != nil {
		return nil, err
	}
	merged := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range paths {
		content, err := os.ReadFile(filepath.Clean(path))
		if err != nil {
			return nil, err
		}
		var document yaml.Node
		if err := yaml.Unmarshal(content, &document); err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		if err := mergeMappings(merged, document.Content[0]); err != nil {
			return nil, fmt.Errorf("merge %s: %w", path, err)
		}
	}
	output := bytes.NewBufferString(generatedHeader)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(merged); err != nil {
		return nil, err
	}
	return output.Bytes(), encoder.Close()
}

// mergeMappings adds the keys of source to target. A value that both define is an error.
func mergeMappings(target, source *yaml.Node) error {
	for index := 0; index < len(source.Content); index += 2 {
		key, value := source.Content[index], source.Content[index+1]
		existing := findValue(target, key.Value)
		if existing == nil {
			target.Content = append(target.Content, key, value)
			continue
		}
		if existing.Kind != yaml.MappingNode || value.Kind != yaml.MappingNode {
			return fmt.Errorf("%s: defined twice", key.Value)
		}
		if err := mergeMappings(existing, value); err != nil {
			return fmt.Errorf("%s.%w", key.Value, err)
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for index := 0; index < len(mapping.Content); index += 2 {
		if mapping.Content[index].Value == key {
			return mapping.Content[index+1]
		}
	}
	return nil
}
